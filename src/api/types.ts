import type { components, paths } from "./generated/schema";

export type Schemas = components["schemas"];
export type ClientEvents = Schemas["ClientEvents"];
export type ClientAcks = Schemas["ClientAcks"];
export type ServerEvents = Schemas["ServerEvents"];

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

/** The path templates that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Body> = { content: { "application/json": Body } };

type ParameterOptions<Endpoint> = Endpoint extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, "header" | "cookie">
  : never;

type BodyOptions<Endpoint> = Endpoint extends { requestBody?: never }
  ? { body?: never }
  : {
      body: Endpoint extends { requestBody?: JsonContent<infer Body> }
        ? Body
        : FormData;
    };

/** The `path`, `query` and `body` values that an endpoint takes. */
export type ApiRequest<
  Method extends HttpMethod,
  Path extends keyof paths,
> = ParameterOptions<Operation<Method, Path>> &
  BodyOptions<Operation<Method, Path>>;

type ResponseBody<Response> =
  Response extends JsonContent<infer Body> ? Body : undefined;

/** The body of an endpoint's success response. */
export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? ResponseBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "../../api/types";

export type Channel = Schemas["ChannelResponse"];
export type ChannelSummary = Schemas["ChannelSummary"];
export type Post = Schemas["PostResponse"];
type PostPage = Schemas["PostPage"];
export type PostPages = InfiniteData<PostPage>;

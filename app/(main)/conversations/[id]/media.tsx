export { SharedMediaScreen as default } from "../../../../src/media/shared/SharedMediaScreen";

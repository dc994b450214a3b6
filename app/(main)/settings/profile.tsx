export { EditProfileScreen as default } from "../../../src/profile/EditProfileScreen";

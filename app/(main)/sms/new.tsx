export { NewSmsScreen as default } from "../../../src/sms/NewSmsScreen";

export { SmsThreadScreen as default } from "../../../src/sms/thread/SmsThreadScreen";

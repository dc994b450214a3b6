export { CreditActivityScreen as default } from "../../../src/credit/activity/CreditActivityScreen";

export { RatesScreen as default } from "../../../src/rates/RatesScreen";

import { requestApi, type Session } from "../harness/api";

export async function addCredit(session: Session, packId = "credit_499") {
  const purchase = await requestApi("post", "/dev/receipts", {
    session,
    body: { packId },
  });
  await requestApi("post", "/purchases", { session, body: purchase });
}

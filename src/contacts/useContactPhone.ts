import { useContacts } from "./useContacts";

/** The number under which a user is saved in the device's contacts. */
export function useContactPhone(userId: string | undefined) {
  const { contacts } = useContacts();
  return contacts.find(({ user }) => user && user.id === userId)?.phone;
}

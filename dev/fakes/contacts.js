export function createFakeContacts() {
  let access = 'granted';
  let phoneNumbers = [];
  return {
    requestAccess: async () => access,
    async getPhoneNumbers() {
      if (access === 'denied') {
        throw new Error('getPhoneNumbers requires access, which is denied');
      }
      return phoneNumbers;
    },
    setAccess(value) {
      access = value;
    },
    setPhoneNumbers(values) {
      phoneNumbers = values;
    },
  };
}

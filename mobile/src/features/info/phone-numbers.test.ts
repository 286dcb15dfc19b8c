import { splitAtPhoneNumbers } from './phone-numbers';

const listPhoneUrls = (text) => splitAtPhoneNumbers(text).flatMap(({ phoneUrl }) => phoneUrl ?? []);

test('finds the call centre and freephone numbers', () => {
  expect(listPhoneUrls('Call 060606 or (800 867 035).')).toEqual(['tel:060606', 'tel:800867035']);
});

test('ignores other numbers', () => {
  expect(listPhoneUrls('EN 13432, 400 m², 1060606')).toEqual([]);
});

import { listRequiredUsageKeys } from './listRequiredUsageKeys';

it.each([
  ['let manager = CMMotionActivityManager()', ['NSMotionUsageDescription']],
  ['[[CNContactStore alloc] init];', ['NSContactsUsageDescription']],
  ['let picker = UIDocumentPickerViewController()', []],
  ['  // Unlike CMMotionActivityManager, this needs no permission.', []],
])('for the source %j, requires %j', (source, expectedKeys) => {
  expect(listRequiredUsageKeys(source)).toEqual(expectedKeys);
});

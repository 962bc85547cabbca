export function SampleIssueScreen() {
  return null;
}

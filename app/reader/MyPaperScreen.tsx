export function MyPaperScreen() {
  return null;
}

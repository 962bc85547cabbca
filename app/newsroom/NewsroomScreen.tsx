export function NewsroomScreen() {
  return null;
}

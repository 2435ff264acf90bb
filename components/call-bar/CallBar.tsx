export function CallBar(_props: { isFullSize: boolean }): null {
  return null;
}

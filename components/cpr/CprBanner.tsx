export function CprBanner(_props: { isOnCprScreen: boolean }): null {
  return null;
}

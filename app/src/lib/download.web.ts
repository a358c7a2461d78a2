/** The address arrives some time after the tap, when a pop-up blocker would stop a new window. */
export function download(url: string) {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}

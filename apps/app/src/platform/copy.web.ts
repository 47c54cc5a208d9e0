/** True if the text is now on the clipboard, which a page served without HTTPS does not have. */
export async function copyText(text: string): Promise<boolean> {
  if (navigator.clipboard)
    return navigator.clipboard.writeText(text).then(
      () => true,
      () => false,
    );
  window.prompt('', text);
  return false;
}

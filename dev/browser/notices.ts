/** Shows what a phone would do outside the app, such as open a link. Gives a way to hide it. */
export function showHostNotice(
  text: string,
  { stay = false } = {},
): () => void {
  document.querySelector('.host-notice')?.remove();
  const notice = document.createElement('div');
  notice.className = 'host-notice';
  notice.role = 'status';
  notice.textContent = text;
  document.body.append(notice);
  if (!stay) {
    setTimeout(() => notice.remove(), 6000);
  }
  return () => notice.remove();
}

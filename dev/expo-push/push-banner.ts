const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 12px; left: 50%; translate: -50%;
  width: min(92vw, 400px); padding: 12px 16px; border: 0; border-radius: 20px;
  background: #3a3a3f; color: #fff; box-shadow: 0 8px 32px rgb(0 0 0 / 45%);
  font: 15px/1.35 system-ui, sans-serif; text-align: left; cursor: pointer;
`;

/** Draws a system notification over the page. It stays until it is clicked. */
export function showPushBanner(push: { title?: string; body?: string }, onTap: () => void): void {
  const title = document.createElement('strong');
  title.textContent = push.title ?? '';
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.append(title, document.createElement('br'), push.body ?? '');
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
}

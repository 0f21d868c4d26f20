// Part of the service worker. A tapped notification opens its address, in a tab of the app if there is one.
self.addEventListener('notificationclick', (event) => {
  async function open() {
    const href = event.notification.data?.href ?? '/';
    const [tab] = await self.clients.matchAll({ type: 'window' });
    await (tab ? (await tab.focus()).navigate(href) : self.clients.openWindow(href));
  }
  event.notification.close();
  event.waitUntil(open());
});

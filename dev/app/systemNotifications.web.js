export async function requestPermission() {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export function showSystemNotification(title, onOpen) {
  new Notification(title).addEventListener('click', () => {
    window.focus();
    onOpen();
  });
}

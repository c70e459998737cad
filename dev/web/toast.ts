const SHOWN_MS = 8000;

/** Stands where a phone's own banner would, outside the app. */
export function showToast(title: string, body: string, onTap?: () => void) {
  const toast = document.createElement('div');
  toast.role = 'status';
  const button = toast.appendChild(document.createElement('button'));
  button.appendChild(document.createElement('strong')).append(title);
  button.append(' ', body);
  button.onclick = () => {
    toast.remove();
    onTap?.();
  };
  document.getElementById('notices')?.append(toast);
  setTimeout(() => toast.remove(), SHOWN_MS);
}

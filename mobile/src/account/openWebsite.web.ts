export function openWebsite(url: string): void {
  window.open(url, '_blank', 'noopener');
}

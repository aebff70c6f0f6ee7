export const layout = {
  gutter: 16,
  radius: 10,
  buttonRadius: 14,
  target: 44,
  key: 64,
  transport: 72,
  dialogWidth: 340,
  contentWidth: 680,
  sidebarWidth: 340,
  wideFrom: 768,
} as const;

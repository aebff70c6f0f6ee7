import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** `path` is a stroke on a 24-unit grid: the web draws it instead of loading a 439 kB symbol font. */
type Glyph = { ios: SFSymbol; android: AndroidSymbol; path: string };

const glyph = (ios: SFSymbol, android: AndroidSymbol, path: string): Glyph => ({ ios, android, path });
const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const icons = {
  back: glyph('chevron.left', 'chevron_left', 'M14.5 5.5 8 12l6.5 6.5'),
  forward: glyph('chevron.right', 'chevron_right', 'M9.5 5.5 16 12l-6.5 6.5'),
  up: glyph('arrow.up', 'arrow_upward', 'M12 19V5M6 11l6-6 6 6'),
  down: glyph('arrow.down', 'arrow_downward', 'M12 5v14M6 13l6 6 6-6'),
  close: glyph('xmark', 'close', 'm6 6 12 12M18 6 6 18'),
  add: glyph('plus', 'add', 'M12 5v14M5 12h14'),
  minus: glyph('minus', 'remove', 'M5 12h14'),
  check: glyph('checkmark', 'check', 'm5 12.5 4.5 4.5L19 7'),
  more: glyph('ellipsis', 'more_horiz', ring(5.5, 12, 0.9) + ring(12, 12, 0.9) + ring(18.5, 12, 0.9)),
  share: glyph('square.and.arrow.up', 'share', 'M12 15V3M8.5 6.5 12 3l3.5 3.5M8 10H5v11h14V10h-3'),
  play: glyph('play.fill', 'play_arrow', 'M8 5v14l11-7z'),
  pause: glyph('pause.fill', 'pause', 'M7 5h2v14H7zM15 5h2v14h-2z'),
  reset: glyph('arrow.counterclockwise', 'replay', 'M4.5 13.5A7.5 7.5 0 1 0 12 6H9M12 2.5 8.5 6 12 9.5'),
  undo: glyph('arrow.uturn.backward', 'undo', 'M8.5 4.5 4 9l4.5 4.5M4 9h10.5a5.25 5.25 0 0 1 0 10.5H10'),
  title: glyph('textformat', 'title', 'M5 7V5h14v2M12 5v14M9.5 19h5'),
  break: glyph(
    'cup.and.saucer',
    'local_cafe',
    'M5 5h12v7a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4zM17 6h1.5a2.5 2.5 0 0 1 0 5H17M4 20h15',
  ),
  performer: glyph(
    'mic',
    'mic',
    'M9 5.5a3 3 0 0 1 6 0V11a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5v4',
  ),
  interim: glyph('chart.bar', 'leaderboard', 'M9 20V4h6v16M9 10H3v10h18v-7h-6'),
  final: glyph(
    'trophy',
    'emoji_events',
    'M7 4h10v6a5 5 0 0 1-10 0zM7 6H3.5c0 3.5 1.5 5 3.5 5M17 6h3.5c0 3.5-1.5 5-3.5 5M12 15v5M8 20h8',
  ),
  projector: glyph('tv', 'cast', 'M3 4.5h18v12H3zM8 20.5h8'),
  timer: glyph('timer', 'timer', ring(12, 13.5, 7.5) + 'M12 9.5v4M9.5 2.5h5'),
  toggleOn: glyph(
    'checkmark.circle.fill',
    'toggle_on',
    'M7.5 6.5h9a5.5 5.5 0 0 1 0 11h-9a5.5 5.5 0 0 1 0-11' + ring(16.5, 12, 1.8) + 'M16.5 12h.01',
  ),
  toggleOff: glyph(
    'circle',
    'toggle_off',
    'M7.5 6.5h9a5.5 5.5 0 0 1 0 11h-9a5.5 5.5 0 0 1 0-11' + ring(7.5, 12, 1.8),
  ),
  lock: glyph('lock', 'lock', 'M5.5 10.5h13v10h-13zM8.5 10.5V7a3.5 3.5 0 0 1 7 0v3.5M12 15v1'),
  backspace: glyph('delete.left', 'backspace', 'M8.5 5.5H21v13H8.5L3 12zM11.5 9.5l5 5M16.5 9.5l-5 5'),
  tie: glyph(
    'scalemass',
    'balance',
    'M12 4v16M7 20h10M6 7h12M6 7l-3.5 7c1.5 2.5 5.5 2.5 7 0zM18 7l-3.5 7c1.5 2.5 5.5 2.5 7 0z',
  ),
  drag: glyph('line.3.horizontal', 'drag_handle', 'M5 9.5h14M5 14.5h14'),
  warning: glyph('exclamationmark.triangle', 'warning', 'M12 3.5 2.5 20h19zM12 10v4M12 17h.01'),
  offline: glyph(
    'wifi.slash',
    'wifi_off',
    'M2.5 9.5a14 14 0 0 1 19 0M6.5 14a8 8 0 0 1 11 0M12 18.5h.01M4 3.5l16 17',
  ),
  trash: glyph('trash', 'delete', 'M4 6.5h16M9.5 6.5v-3h5v3M6 6.5l1 14h10l1-14M10 11v5M14 11v5'),
  shuffle: glyph('shuffle', 'shuffle', 'M3 7h3.5l8 10H21M3 17h3.5l8-10H21M18 4l3 3-3 3M18 14l3 3-3 3'),
  edit: glyph('pencil', 'edit', 'm4 20 1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5'),
  link: glyph('link', 'link', 'M10 7.5H7a4.5 4.5 0 0 0 0 9h3M14 7.5h3a4.5 4.5 0 0 1 0 9h-3M8.5 12h7'),
  external: glyph('arrow.up.right', 'open_in_new', 'M7 17 17 7M9 7h8v8'),
  applause: glyph('hands.clap', 'graphic_eq', 'M4 10.5v3M8 7v10M12 3.5v17M16 7v10M20 10.5v3'),
  people: glyph(
    'person.2',
    'group',
    ring(9, 8, 3.5) + 'M2.5 20c0-7 13-7 13 0M16.5 5a3.5 3.5 0 0 1 0 6M18.5 15c2 1 3 2.5 3 5',
  ),
  account: glyph('person', 'person', ring(12, 8, 4) + 'M4.5 20.5c0-7 15-7 15 0'),
  qr: glyph(
    'qrcode',
    'qr_code_2',
    'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h2.5v3H20v3M14 20h.01M20 14h.01',
  ),
  list: glyph('list.number', 'format_list_numbered', 'M9 6h11M9 12h11M9 18h11M4 6h.01M4 12h.01M4 18h.01'),
};

export type IconName = keyof typeof icons;

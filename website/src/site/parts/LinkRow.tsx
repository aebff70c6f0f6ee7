type Props = { href: string; title: string; detail: string };

export function LinkRow({ href, title, detail }: Props) {
  return (
    <li>
      <a class="row" href={href}>
        <span>
          <bdi>{title}</bdi>
          <small>{detail}</small>
        </span>
      </a>
    </li>
  );
}

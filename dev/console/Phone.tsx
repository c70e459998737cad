export function Phone({ device, title }: { device: string; title: string }) {
  const address = `/?device=${device}`;
  return (
    <figure className="phone">
      <figcaption>
        <strong>{title}</strong>
        <a href={address} target="_blank">
          Open in a tab
        </a>
      </figcaption>
      <iframe name={device} title={title} src={address} />
    </figure>
  );
}

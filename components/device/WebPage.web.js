export default function WebPage(props) {
  const {url, title, testID} = props;
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-same-origin"
      data-testid={testID}
      style={frame}
    />
  );
}

const frame = {border: 0, flex: 1, width: '100%'};

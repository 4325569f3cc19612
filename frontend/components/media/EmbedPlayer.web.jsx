const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

// YouTube's player requires a referrer. `strict-origin` omits the path, which can name a profile.
export const EmbedPlayer = ({ url, title }) => (
  <iframe
    src={url}
    title={title}
    allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
    sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
    referrerPolicy="strict-origin"
    style={FRAME_STYLE}
  />
);

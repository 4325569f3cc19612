/** The web app is served from the API's origin. */
export const getServerOrigin = () => window.location.origin;

export const transport = (url, request) => fetch(url, request);

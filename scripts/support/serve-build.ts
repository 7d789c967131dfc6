const configFile = 'web/vite.config.mts';

/** Builds the browser app and serves it on a free local port. */
export const serveBuild = async () => {
  const {build, preview} = await import('vite');
  await build({configFile, logLevel: 'error'});
  const server = await preview({configFile, logLevel: 'error', preview: {port: 0}});
  return {url: server.resolvedUrls?.local[0] ?? '', close: () => server.close()};
};

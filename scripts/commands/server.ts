// npm run server
export { serveApi as default } from '../../apps/api/src/cli/serve';

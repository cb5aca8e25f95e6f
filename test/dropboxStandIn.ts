// Dropbox's OAuth and file routes on loopback. It refuses what Dropbox's reference says it refuses.
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const APP_KEY = 'test-app-key';
const SCOPES = 'account_info.read files.metadata.read files.content.read files.content.write';
const PAGE_SIZE = 2;

type Reply = [status: number, body: unknown, headers?: Record<string, string>];
export const routeError = (summary: string, status = 409): Reply => [
  status,
  { error_summary: `${summary}/..` },
];

export class DropboxStandIn {
  files = new Map<string, { content: string; modified: string }>();
  accessTokens = new Map<string, 'valid' | 'expired'>();
  refreshTokens = new Set<string>();
  routesCalled: string[] = [];
  /** Given once, in place of the named route's own reply. "stall" sends the headers and no more. */
  faults = new Map<string, Reply | 'stall'>();
  private grants = new Map<string, Record<string, string>>();

  private server = createServer(async (request, response) => {
    const [, host, route] = /^\/(\w+)\/(?:2\/)?(.+)$/.exec(request.url!)!;
    const body = await text(request);
    this.routesCalled.push(route);
    const fault = this.faults.get(route);
    this.faults.delete(route);
    if (fault === 'stall') return void response.writeHead(200).write('{');
    const [status, reply, headers] = fault ?? this.answer(host, route, request, body);
    response.writeHead(status, headers).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });

  start = () => once(this.server.listen(0, '127.0.0.1'), 'listening');

  stop() {
    this.server.closeAllConnections();
    this.server.close();
  }

  /** Where on loopback a Dropbox address is served. Any other address throws. */
  localUrl(url: string) {
    const [, host, path] = /^https:\/\/(api|content)\.dropboxapi\.com\/(.+)$/.exec(url)!;
    return `http://127.0.0.1:${(this.server.address() as any).port}/${host}/${path}`;
  }

  /** The consent page: returns the address that it redirects to. */
  authorize = (url: string) => {
    const query = Object.fromEntries(new URL(url).searchParams);
    const needed = {
      client_id: APP_KEY,
      response_type: 'code',
      code_challenge_method: 'S256',
      scope: SCOPES,
    };
    const isValid = Object.entries(needed).every(([name, value]) => query[name] === value);
    if (!isValid || !url.startsWith('https://www.dropbox.com/oauth2/authorize?'))
      throw new Error(`Refused: ${url}`);
    const code = randomUUID();
    this.grants.set(code, query);
    return `${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`;
  };

  expireTokens = () => this.accessTokens.forEach((_state, token) => this.accessTokens.set(token, 'expired'));

  private token(form: Record<string, string>): Reply {
    const grant = this.grants.get(form.code);
    this.grants.delete(form.code);
    const challenge = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    const isValid =
      form.grant_type === 'refresh_token'
        ? this.refreshTokens.has(form.refresh_token)
        : form.grant_type === 'authorization_code' &&
          grant?.code_challenge === challenge &&
          grant.redirect_uri === form.redirect_uri;
    if (!isValid || form.client_id !== APP_KEY || form.client_secret)
      return [400, { error: 'invalid_grant' }];
    const access_token = `sl.${randomUUID().repeat(70)}`;
    const refresh_token = grant?.token_access_type === 'offline' ? randomUUID() : undefined;
    this.accessTokens.set(access_token, 'valid');
    if (refresh_token) this.refreshTokens.add(refresh_token);
    return [200, { access_token, refresh_token, expires_in: 14_400, token_type: 'bearer' }];
  }

  private page(start: number): Reply {
    const files = [...this.files].map(([name, { modified }]) => ({
      '.tag': 'file',
      name,
      server_modified: modified,
    }));
    const all = [{ '.tag': 'folder', name: 'old.json' }, ...files];
    const end = start + PAGE_SIZE;
    return [200, { entries: all.slice(start, end), cursor: String(end), has_more: end < all.length }];
  }

  private upload({ path, mode = 'add', autorename }, content: string): Reply {
    let name = path.slice(1);
    if (mode === 'add' && this.files.has(name) && this.files.get(name)!.content !== content) {
      if (!autorename) return routeError('path/conflict/file');
      name = name.replace('.json', ` (${this.files.size}).json`);
    }
    this.files.set(name, { content, modified: new Date().toISOString().replace(/\.\d+/, '') });
    return [200, { name }];
  }

  private answer(host: string, route: string, { method, headers }, body: string): Reply {
    const type = headers['content-type'];
    const refusal: Reply = [400, `Error in call to API function "${route}"`];
    if (method !== 'POST' || (host === 'content') !== /^files\/(up|down)load$/.test(route)) return refusal;
    if (route === 'oauth2/token') {
      if (type !== 'application/x-www-form-urlencoded') return refusal;
      return this.token(Object.fromEntries(new URLSearchParams(body)));
    }
    const state = this.accessTokens.get(headers.authorization?.replace('Bearer ', ''));
    if (state !== 'valid') return routeError(`${state ?? 'invalid'}_access_token`, 401);

    if (host === 'content') {
      if (!/^[ -~]+$/.test(headers['dropbox-api-arg'] ?? '')) return refusal;
      const argument = JSON.parse(headers['dropbox-api-arg']);
      if (!argument.path.startsWith('/')) return refusal;
      if (route === 'files/upload')
        return type === 'application/octet-stream' ? this.upload(argument, body) : refusal;
      const file = this.files.get(argument.path.slice(1));
      return type || body ? refusal : file ? [200, file.content] : routeError('path/not_found');
    }
    if (route.startsWith('files/')) {
      if (type !== 'application/json') return refusal;
      const { path, cursor } = JSON.parse(body);
      if (route === 'files/list_folder/continue') return this.page(Number(cursor));
      return route === 'files/list_folder' && path === '' ? this.page(0) : refusal;
    }
    if (type || body) return refusal;
    if (route === 'users/get_current_account') return [200, { email: 'trainee@example.com' }];
    if (route !== 'auth/token/revoke') return refusal;
    this.accessTokens.clear();
    this.refreshTokens.clear();
    return [200, null];
  }
}

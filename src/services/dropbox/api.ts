import { z } from 'zod';
import { SignedOutError } from '@/types/cloudLink';
import { errorTagOf, post, resultOf, type DropboxReply, type Payload } from './request';
import { keepRefreshToken, savedTokens, type Tokens } from './tokens';

const accessSchema = z.object({ access_token: z.string() });
const grantSchema = accessSchema.extend({ refresh_token: z.string() });

/** What a finished sign-in hands to the token endpoint. */
export type Authorization = Record<'code' | 'code_verifier' | 'redirect_uri', string>;

/** Signed calls to Dropbox's HTTP API. */
export class DropboxApi {
  constructor(
    private readonly appKey: string,
    private readonly tokens: Tokens = savedTokens,
  ) {}

  async redeem(authorization: Authorization): Promise<void> {
    const answer = await this.requestToken({ grant_type: 'authorization_code', ...authorization });
    const grant = resultOf(grantSchema, answer);
    await keepRefreshToken(grant.refresh_token);
    this.tokens.access = grant.access_token;
  }

  /** A route that takes no argument must get no body and no Content-Type. */
  rpc(route: string, argument?: object): Promise<DropboxReply> {
    const payload = argument && {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
    };
    return this.call(`https://api.dropboxapi.com/2/${route}`, payload ?? {});
  }

  content(route: string, argument: object, body?: string): Promise<DropboxReply> {
    // A header can carry only ASCII.
    const ascii = JSON.stringify(argument).replace(
      /[\u007f-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    const headers = { 'Dropbox-API-Arg': ascii, ...(body && { 'Content-Type': 'application/octet-stream' }) };
    return this.call(`https://content.dropboxapi.com/2/${route}`, { headers, body });
  }

  private async call(url: string, { headers, body }: Payload): Promise<DropboxReply> {
    const sendWith = (token: string): Promise<DropboxReply> =>
      post(url, { body, headers: { ...headers, Authorization: `Bearer ${token}` } });
    const token = this.tokens.access;
    let answer = token === null ? null : await sendWith(token);
    if (!answer || errorTagOf(answer).startsWith('expired_access_token')) {
      answer = await sendWith(await this.refresh());
    }
    if (answer.status === 401) throw new SignedOutError();
    return answer;
  }

  private async refresh(): Promise<string> {
    const refreshToken = await this.tokens.readRefreshToken();
    if (refreshToken === null) throw new SignedOutError();
    const answer = await this.requestToken({ grant_type: 'refresh_token', refresh_token: refreshToken });
    if (answer.status === 400 || answer.status === 401) throw new SignedOutError();
    const { access_token } = resultOf(accessSchema, answer);
    this.tokens.access = access_token;
    return access_token;
  }

  // expo-auth-session's own token requests cannot be given a time limit.
  private requestToken(form: Record<string, string>): Promise<DropboxReply> {
    return post('https://api.dropboxapi.com/oauth2/token', {
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...form, client_id: this.appKey }).toString(),
    });
  }
}

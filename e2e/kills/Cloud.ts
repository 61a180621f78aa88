import JSZip from 'jszip';

import { PASSWORD, request } from '../../testing/server';
import { expect } from '../support/app';
import { summaryOf } from './summary';

/** The account on the server, as a second device sees it. */
export class Cloud {
  private token?: string;

  constructor(
    private readonly url: string,
    private readonly email: string,
  ) {}

  /** A long run outlasts an access token, so each round signs in anew. */
  async signIn() {
    const reply = await this.send('POST /auth/login', { email: this.email, password: PASSWORD });
    this.token = (await reply.json()).accessToken;
  }

  list = async () => (await (await this.send('GET /notebooks')).json()).notebooks;

  async read(title) {
    const remote = await this.find(title);
    return (
      remote && summaryOf(await this.bytes(`/notebooks/${remote.id}`), (key) => this.bytes(`/assets/${key}`))
    );
  }

  /** Writes a new version in which every stroke has this colour. */
  async recolor(title, color) {
    const { id, version } = await this.find(title);
    const zip = await JSZip.loadAsync(await this.bytes(`/notebooks/${id}`));
    for (const entry of zip.file(/^objects\//))
      zip.file(entry.name, (await entry.async('string')).replaceAll(/#[0-9A-F]{6}/gi, color));
    const file = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
    await this.send(`PUT /notebooks/${id}?title=${title}`, file, { 'if-match': version });
  }

  private find = async (title) => (await this.list()).find((remote) => remote.title === title);

  private bytes = async (path) => Buffer.from(await (await this.send(`GET ${path}`)).arrayBuffer());

  private async send(route, body?, headers?) {
    const reply = await request(this.url, route, { token: this.token, body, headers });
    expect(reply.status, route).toBe(200);
    return reply;
  }
}

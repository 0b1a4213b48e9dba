import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';

import {messageOf} from '@/model/refusal';
import {SIGNED_OUT, type BackupStatus} from '@/model/sync/backupSlice';
import type {Account, BackupParts} from '@/model/sync/backupTypes';
import type {Credentials} from '@/model/sync/protocol';
import {isUnauthorised} from '@/model/sync/serverFailure';
import {SyncLoop} from '@/model/sync/SyncLoop';

/** The backup account. Signed out, it has no loop, and so no timer, listener or request. */
export class Backup {
  /** `records` means that backup has changed stored records or their sync states. */
  readonly events = new EventEmitter<{status: []; records: []}>();
  status = SIGNED_OUT;

  private account: Account = {address: '', email: ''};
  private loop: SyncLoop | undefined;
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: BackupParts) {}

  /** Takes up the last run's sign-in. A keystore that cannot be read leaves the app signed out. */
  resume() {
    return this.inTurn(async () => {
      const account = await this.parts.vault.read().catch(() => undefined);
      if (account) this.use(account);
    });
  }

  signIn(address: string, credentials: Credentials) {
    return this.inTurn(async () => {
      const {connect, link, vault} = this.parts;
      const {email} = credentials;
      const grant = await connect({address, email}).login(credentials);
      await this.loop?.stop();
      await link.join(grant.userId);
      this.events.emit('records');
      await vault.write({address, email, grant});
      this.use({address, email, grant});
    });
  }

  signOut() {
    return this.inTurn(async () => {
      const server = this.parts.connect(this.account);
      // Not awaited, so that it works offline. The tablet's only copy of the token goes either way.
      if (this.account.grant) server.logout().catch(() => {});
      await this.dropGrant();
    });
  }

  deleteCloudData() {
    return this.inTurn(async () => {
      const {account, parts} = this;
      await this.loop?.stop();
      try {
        await parts.connect(account).deleteAccount();
        await parts.link.leave();
      } catch (error) {
        if (isUnauthorised(error)) await this.dropGrant({revoked: 'deleting'});
        else this.use(account);
        throw error;
      }
      this.events.emit('records');
      this.account = {...account, email: ''};
      await this.dropGrant();
    });
  }

  /** Also offers refused records again. How it went is in `status`. */
  async backUpNow() {
    if (await this.parts.refusals.retry()) this.events.emit('records');
    await this.loop?.runNow();
  }

  noteEdit() {
    this.loop?.noteEdit();
  }

  refusedRecords = () => this.parts.refusals.list();

  isRestoring = () => this.parts.inbox.isPartway();

  private use({address, email, grant}: Account) {
    this.account = {address, email, grant};
    this.status = {address, email, signedIn: grant !== undefined};
    this.events.emit('status');
    this.loop =
      grant &&
      new SyncLoop(
        this.parts,
        {address, email, grant},
        {
          onStatus: changes => this.show(changes),
          onRecords: () => this.events.emit('records'),
          onUnauthorised: () => this.revoke(grant.token),
        },
      );
  }

  private revoke(token: string) {
    this.inTurn(async () => {
      if (this.account.grant?.token !== token) return;
      await this.dropGrant({revoked: 'syncing'});
    }).catch(error => this.show({error: messageOf(error)}));
  }

  private async dropGrant(notice: Partial<BackupStatus> = {}) {
    const {address, email} = this.account;
    await this.parts.vault.write({address, email});
    await this.loop?.stop();
    this.use({address, email});
    this.show(notice);
  }

  private show(changes: Partial<BackupStatus>) {
    this.status = {...this.status, ...changes};
    this.events.emit('status');
  }
}

import { isLive, Refusal, updateWrite } from '@startup-workspace/domain';

const MOST_RECOMPRESSIONS = 2;

/**
 * Card pictures that wait on the device for their upload, by contact. The contact is saved without a
 * key, and gets it once the picture is up. `upload(projectId, base64)` answers the key, and
 * `shrink(base64)` a smaller picture.
 */
export class CardUploads {
  #engine;
  #shelf;
  #transport;

  constructor(engine, transport) {
    this.#engine = engine;
    this.#shelf = engine.shelf.within('cards');
    this.#transport = transport;
  }

  add(projectId, contactId, base64) {
    return this.#shelf.set(contactId, { projectId, base64 });
  }

  async waitingFor(contactId) {
    return (await this.#shelf.get(contactId))?.base64;
  }

  async count() {
    return (await this.#shelf.keys()).length;
  }

  async #uploaded(projectId, base64, triesLeft = MOST_RECOMPRESSIONS) {
    try {
      return await this.#transport.upload(projectId, base64);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'too_large' && triesLeft > 0)) throw error;
      return this.#uploaded(projectId, await this.#transport.shrink(base64), triesLeft - 1);
    }
  }

  async #send(contactId) {
    const { projectId, base64 } = await this.#shelf.get(contactId);
    const scope = this.#engine.project(projectId);
    await scope.push();
    const contact = scope.view.get('contact', contactId);
    // A deleted contact's picture waits, since the contact may be restored.
    if (contact?.deletedAt) return;
    if (isLive(contact)) {
      const cardImageKey = await this.#uploaded(projectId, base64);
      await scope.write([updateWrite('contact', contactId, { cardImageKey })]);
    }
    await this.#shelf.remove([contactId]);
  }

  /** Tries each picture. One that fails stays for the next call. */
  sendAll() {
    return this.#engine.device.withLock(this.#shelf.path, async () => {
      for (const contactId of await this.#shelf.keys()) await this.#send(contactId).catch(() => {});
    });
  }
}

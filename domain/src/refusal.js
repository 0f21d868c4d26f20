/** A request that a rule turns down. Its message is fit to show the user. */
export class Refusal extends Error {
  constructor(code, message, fields) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = fields;
  }

  static invalid(fields) {
    return new Refusal('invalid', Object.values(fields)[0], fields);
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const notFound = (noun) => new Refusal('not_found', `That ${noun} wasn’t found.`);

export const signedOut = () => new Refusal('signed_out', 'Please sign in again.');

/** All of an outgoing file, as the phone would have written it. */
export const bytesOf = ({pieces}) => Buffer.concat(pieces.map(piece => Buffer.from(piece)));

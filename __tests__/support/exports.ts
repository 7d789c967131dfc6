/** All of an outgoing file, as the phone would have written it. */
export const bytesOf = async ({pieces}) => {
  const buffers = [];
  for await (const piece of pieces) {
    buffers.push(Buffer.from(piece));
  }
  return Buffer.concat(buffers);
};

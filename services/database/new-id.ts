import {v7} from 'uuid';

const random = new Uint32Array(4);
const randomBytes = new Uint8Array(random.buffer);
let sequence = 0;

/** Time-ordered, which keeps index writes together. Hermes has no `crypto`, and ids are no secret. */
export const newId = () => {
  random[2] = Math.random() * 2 ** 32;
  random[3] = Math.random() * 2 ** 32;
  return v7({random: randomBytes, seq: sequence++ % 2 ** 31});
};

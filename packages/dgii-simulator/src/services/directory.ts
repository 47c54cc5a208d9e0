import type { Json } from '../http/answer';
import type { Endpoint } from '../http/endpoint';

/** An electronic receiver, with the base addresses that it declared. */
export type DirectoryEntry = {
  nombre: string;
  rnc: string;
  urlRecepcion: string;
  urlAceptacion: string;
  urlOpcional?: string;
};

const SERVICE = { service: 'directory', host: 'ecf', method: 'GET', absentFrom: 'certecf' } as const;
const toJson = (entry: DirectoryEntry): Json => ({ urlOpcional: '', ...entry });

export const directory: Endpoint = {
  ...SERVICE,
  path: 'consultadirectorio/api/consultas/listado',
  handle: ({ state }) => ({ data: [...state.directory.values()].map(toJson) }),
};

export const directoryEntry: Endpoint = {
  ...SERVICE,
  path: 'consultadirectorio/api/consultas/obtenerdirectorioporrnc',
  handle({ state, query }) {
    const entry = state.directory.get(query('rnc'));
    return { data: entry ? [toJson(entry)] : [] };
  },
};

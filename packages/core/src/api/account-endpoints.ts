import { z } from 'zod';
import { taxpayerLookup, taxpayerLookupInput } from '../taxpayers/registry';
import { session, setUpInput, signedIn, signInInput } from './accounts';
import type { AccountEndpoint } from './endpoint';

import { nothing } from './fields';

export const accountEndpoints = {
  getSetUp: {
    method: 'GET',
    path: 'setup',
    access: 'public',
    summary: 'Whether the first account is still to be made',
    input: nothing,
    output: z.object({ pending: z.boolean() }),
  },
  setUp: {
    method: 'POST',
    path: 'setup',
    access: 'public',
    summary: 'Make the first account and its business, with the one-time link',
    input: setUpInput,
    output: signedIn,
  },
  findSetUpTaxpayer: {
    method: 'POST',
    path: 'setup/taxpayer-lookup',
    access: 'public',
    summary: "Look the first business up in DGII's public registry, with the one-time link",
    input: taxpayerLookupInput.extend({ token: setUpInput.shape.token }),
    output: taxpayerLookup,
  },
  signIn: {
    method: 'POST',
    path: 'auth/password',
    access: 'public',
    summary: 'Sign in with a password',
    input: signInInput,
    output: signedIn,
  },
  getSession: {
    method: 'GET',
    path: 'session',
    access: 'signedIn',
    summary: 'The signed-in person and their businesses',
    input: nothing,
    output: session,
  },
  signOut: {
    method: 'DELETE',
    path: 'session',
    access: 'signedIn',
    summary: 'End this session',
    input: nothing,
    output: nothing,
  },
} as const satisfies Record<string, AccountEndpoint>;

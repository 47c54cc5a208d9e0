import { parentPort } from 'node:worker_threads';
import { checkSignature } from './signature-check';

parentPort?.on('message', (text: string) => parentPort?.postMessage(checkSignature(text)));
parentPort?.postMessage('ready');

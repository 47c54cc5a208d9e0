import type { ReceivingRefusals, receivingFieldErrors } from '@pos/core';
import { inboxText } from '../inbox';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const receivingRefusalText: Catalogue<RefusalWording<ReceivingRefusals>> = {
  es: {
    ecf_not_received: ({ fault }) => inboxText.es.faults[fault],
    receiver_busy: 'Están llegando muchos documentos. Inténtelo de nuevo en un minuto.',
    inbox_blocked: ({ obstacle }) => inboxText.es.obstacles[obstacle],
    inbox_decided: 'Este e-CF ya tiene la respuesta contraria, y no se puede cambiar.',
    inbox_recorded: 'Este e-CF está registrado como compra. Anúlela primero.',
  },
  en: {
    ecf_not_received: ({ fault }) => inboxText.en.faults[fault],
    receiver_busy: 'Many documents are arriving. Try again in a minute.',
    inbox_blocked: ({ obstacle }) => inboxText.en.obstacles[obstacle],
    inbox_decided: 'This e-CF already has the opposite answer, which cannot be changed.',
    inbox_recorded: 'This e-CF is recorded as a purchase. Void that first.',
  },
};

export const receivingFieldText: Catalogue<Record<keyof typeof receivingFieldErrors, string>> = { es: {}, en: {} };

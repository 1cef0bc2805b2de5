// Every call except fetchRegion needs an ApiClient that sends the user's ID token.
import { z } from 'zod';

import type { ApiClient } from '../http';
import type {
  AddStoredValueCardRequest,
  GetAccountRequest,
  HistoryRequest,
  LinkContactlessCardRequest,
  RenameCardRequest,
  TopUpRequest,
  TravelcardRequest,
} from './requests';
import {
  accountSchema,
  cardHistorySchema,
  cardLinkResponseSchema,
  cardResponseSchema,
  cardsResponseSchema,
  paymentResponseSchema,
  regionResponseSchema,
} from './responses';

export function fetchRegion(api: ApiClient) {
  return api.postJson('/getRegion', {}, regionResponseSchema);
}

export function fetchAccount(api: ApiClient, request: GetAccountRequest = {}) {
  return api.postJson('/getAccount', request, accountSchema);
}

export function deleteAccount(api: ApiClient) {
  return api.postJson('/deleteAccount', {}, z.object({}));
}

export function addStoredValueCard(api: ApiClient, request: AddStoredValueCardRequest) {
  return api.postJson('/addCard', { ...request, type: 'storedValue' }, cardResponseSchema);
}

export function linkContactlessCard(api: ApiClient, request: LinkContactlessCardRequest) {
  return api.postJson('/addCard', { ...request, type: 'contactless' }, cardLinkResponseSchema);
}

export function fetchCardLink(api: ApiClient, cardLinkId: string) {
  return api.postJson('/getCardLink', { cardLinkId }, cardLinkResponseSchema);
}

export function reorderCards(api: ApiClient, cardIds: string[]) {
  return api.postJson('/reorderCards', { cardIds }, cardsResponseSchema);
}

export function renameCard(api: ApiClient, request: RenameCardRequest) {
  return api.postJson('/renameCard', request, cardsResponseSchema);
}

export function removeCard(api: ApiClient, cardId: string) {
  return api.postJson('/removeCard', { cardId }, cardsResponseSchema);
}

export function createTopUp(api: ApiClient, request: TopUpRequest) {
  return api.postJson('/createTopUp', request, paymentResponseSchema);
}

export function createTravelcard(api: ApiClient, request: TravelcardRequest) {
  return api.postJson('/createTravelcard', request, paymentResponseSchema);
}

export function fetchPayment(api: ApiClient, paymentId: string) {
  return api.postJson('/getPayment', { paymentId }, paymentResponseSchema);
}

export function fetchHistory(api: ApiClient, request: HistoryRequest) {
  return api.postJson('/history', request, cardHistorySchema);
}

export * from './capProgress';
export * from './journeyFare';
export * from './money';
export { isIncompleteTap, priceTaps } from './priceTaps';
export * from './schemas';
export * from './travelcardAdvice';
export * from './travelcards';

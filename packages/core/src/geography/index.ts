export * from './geography';
export * from './projection';

export * from './use-bottom-inset';
export * from './use-cart';
export * from './use-photo-capture';
export * from './use-refresh';
export * from './use-server-form';
export * from './use-stores';
export * from './use-suggestions';
export * from './use-watch';

export const DIRTY_URL = 'https://shop.example/item?id=5&utm_source=mail&fbclid=abc';
export const CLEAN_URL = 'https://shop.example/item?id=5';
export const SHORT_URL = 'https://bit.ly/3xAmple';

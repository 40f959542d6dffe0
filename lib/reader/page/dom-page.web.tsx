export { BookPage as default } from './book-page';

export { ArticleScreen as default } from '@/lib/reference/article-screen';

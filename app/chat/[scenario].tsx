export { ChatScreen as default } from '@/lib/chat/chat-screen';

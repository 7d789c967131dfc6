import i18next from 'i18next';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';

document.documentElement.lang = i18next.language;
createRoot(document.getElementById('root')!).render(createElement(App));

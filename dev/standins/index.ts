import { Router } from 'express';
import { appServer } from './appServer';
import { rawBodies } from './body';
import { controls } from './controls';
import { qqApi } from './qq';
import { wechatApi } from './wechat';
import { World } from './world';

/** WeChat, QQ and a business's own server, as the deployed adapters meet them. */
export function standIns(): Router {
  const world = new World();
  return Router()
    .use('/wechat', rawBodies, wechatApi(world))
    .use('/qq', rawBodies, qqApi(world))
    .use('/business', rawBodies, appServer(world))
    .use('/standins', rawBodies, controls(world));
}

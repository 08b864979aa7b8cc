/** The operator's settings, from `functions/.env.<project>`. Each is read when it is needed. */
export const settings = {
  pushRelayUrl: (): string | undefined => process.env.PUSH_RELAY_URL,
  pushRelaySecret: (): string | undefined => process.env.PUSH_RELAY_SECRET,
  wechatApiUrl: (): string => process.env.WECHAT_API_URL || 'https://api.weixin.qq.com',
  qqApiUrl: (): string => process.env.QQ_API_URL || 'https://api.bot.qq.com',
  /** Origins that outbound requests may reach although they are not public HTTPS addresses. */
  outboundAllowedOrigins: (): string[] =>
    process.env.OUTBOUND_ALLOWED_ORIGINS?.match(/[^,\s]+/g) ?? [],
  widgetHoldSeconds: (): number => Number(process.env.WIDGET_HOLD_SECONDS || 25),
};

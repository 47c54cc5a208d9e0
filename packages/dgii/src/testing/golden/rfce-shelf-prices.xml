<?xml version="1.0" encoding="UTF-8"?>
<RFCE>
<Encabezado>
<Version>1.0</Version>
<IdDoc>
<TipoeCF>32</TipoeCF>
<eNCF>E320000000005</eNCF>
<TipoIngresos>01</TipoIngresos>
<TipoPago>1</TipoPago>
<TablaFormasPago>
<FormaDePago>
<FormaPago>1</FormaPago>
<MontoPago>1195.00</MontoPago>
</FormaDePago>
</TablaFormasPago>
</IdDoc>
<Emisor>
<RNCEmisor>199999012</RNCEmisor>
<RazonSocialEmisor>Ferretería El Progreso SRL</RazonSocialEmisor>
<FechaEmision>06-01-2027</FechaEmision>
</Emisor>
<Comprador>
<RazonSocialComprador>CONSUMIDOR FINAL</RazonSocialComprador>
</Comprador>
<Totales>
<MontoGravadoTotal>845.34</MontoGravadoTotal>
<MontoGravadoI1>720.34</MontoGravadoI1>
<MontoGravadoI2>125.00</MontoGravadoI2>
<MontoExento>200.00</MontoExento>
<TotalITBIS>149.66</TotalITBIS>
<TotalITBIS1>129.66</TotalITBIS1>
<TotalITBIS2>20.00</TotalITBIS2>
<MontoTotal>1195.00</MontoTotal>
</Totales>
<CodigoSeguridadeCF>cJWIlQ</CodigoSeguridadeCF>
</Encabezado>
<Signature xmlns="http://www.w3.org/2000/09/xmldsig#">
<SignedInfo>
<CanonicalizationMethod Algorithm="http://www.w3.org/TR/2001/REC-xml-c14n-20010315">
</CanonicalizationMethod>
<SignatureMethod Algorithm="http://www.w3.org/2001/04/xmldsig-more#rsa-sha256">
</SignatureMethod>
<Reference URI="">
<Transforms>
<Transform Algorithm="http://www.w3.org/2000/09/xmldsig#enveloped-signature">
</Transform>
</Transforms>
<DigestMethod Algorithm="http://www.w3.org/2001/04/xmlenc#sha256">
</DigestMethod>
<DigestValue>3lgw3AUTqeeY9unvMkbYBkbjKRugnsnNCRRkDanmx3I=</DigestValue>
</Reference>
</SignedInfo>
<SignatureValue>e5iBCS0rmFCg5oCUrO38NNFs6sI85cVzwA5KYME0SWE=</SignatureValue>
<KeyInfo>
<X509Data>
<X509Certificate>Q0VSVA==</X509Certificate>
</X509Data>
</KeyInfo>
</Signature>
</RFCE>

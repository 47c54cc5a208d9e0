<?xml version="1.0" encoding="UTF-8"?>
<ECF>
<Encabezado>
<Version>1.0</Version>
<IdDoc>
<TipoeCF>32</TipoeCF>
<eNCF>E320000000005</eNCF>
<IndicadorMontoGravado>1</IndicadorMontoGravado>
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
<NombreComercial>El Progreso</NombreComercial>
<DireccionEmisor>Av. Duarte 12, Santiago</DireccionEmisor>
<TablaTelefonoEmisor>
<TelefonoEmisor>809-555-0100</TelefonoEmisor>
</TablaTelefonoEmisor>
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
<ITBIS1>18</ITBIS1>
<ITBIS2>16</ITBIS2>
<TotalITBIS>149.66</TotalITBIS>
<TotalITBIS1>129.66</TotalITBIS1>
<TotalITBIS2>20.00</TotalITBIS2>
<MontoTotal>1195.00</MontoTotal>
</Totales>
</Encabezado>
<DetallesItems>
<Item>
<NumeroLinea>1</NumeroLinea>
<IndicadorFacturacion>1</IndicadorFacturacion>
<NombreItem>Cemento 42.5kg</NombreItem>
<IndicadorBienoServicio>1</IndicadorBienoServicio>
<CantidadItem>2</CantidadItem>
<UnidadMedida>2</UnidadMedida>
<PrecioUnitarioItem>450.00</PrecioUnitarioItem>
<DescuentoMonto>50.00</DescuentoMonto>
<TablaSubDescuento>
<SubDescuento>
<TipoSubDescuento>$</TipoSubDescuento>
<MontoSubDescuento>50.00</MontoSubDescuento>
</SubDescuento>
</TablaSubDescuento>
<MontoItem>850.00</MontoItem>
</Item>
<Item>
<NumeroLinea>2</NumeroLinea>
<IndicadorFacturacion>2</IndicadorFacturacion>
<NombreItem>Café molido</NombreItem>
<IndicadorBienoServicio>1</IndicadorBienoServicio>
<CantidadItem>0.5</CantidadItem>
<UnidadMedida>23</UnidadMedida>
<PrecioUnitarioItem>290.00</PrecioUnitarioItem>
<MontoItem>145.00</MontoItem>
</Item>
<Item>
<NumeroLinea>3</NumeroLinea>
<IndicadorFacturacion>4</IndicadorFacturacion>
<NombreItem>Acarreo</NombreItem>
<IndicadorBienoServicio>2</IndicadorBienoServicio>
<CantidadItem>1</CantidadItem>
<UnidadMedida>43</UnidadMedida>
<PrecioUnitarioItem>200.00</PrecioUnitarioItem>
<MontoItem>200.00</MontoItem>
</Item>
</DetallesItems>
<FechaHoraFirma>06-01-2027 15:00:00</FechaHoraFirma>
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
<DigestValue>bk0A9sUGLUQTaDRmlP1Y2TFDJhQauQj/dG5G2323V58=</DigestValue>
</Reference>
</SignedInfo>
<SignatureValue>cJWIlQWpS8HuweksuTZD3FTFCu7psFFhbcLVLduiW5o=</SignatureValue>
<KeyInfo>
<X509Data>
<X509Certificate>Q0VSVA==</X509Certificate>
</X509Data>
</KeyInfo>
</Signature>
</ECF>
